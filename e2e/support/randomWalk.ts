/** A user who taps and types at random, and now and then must find the way back to Home. */
import { expect, type Page } from '@playwright/test';

import { randomFor, type Random } from '../../test/random';
import { sampleImage } from './sampleImages';
import { drawSignature } from './steps';
import { BAD_SIGNS, FORM_EXITS, HEADER_TAB, HOME, MISSING_TEXT, WAYS_OUT } from './walkWords';

const NUMBERS = ['8', '12', '1230', '17:00', '12,5', '45210', '0', '-3', '7:', '1.234,56', '24:00'];
const WORDS = ['Yard', 'Müller', 'Łódź 🚐', '=1+1', `<b>&"'%_\\`, '  ', 'Long name '.repeat(20)];
const ODDITIES = ['', '9'.repeat(30), '1e3', 'x'.repeat(201), '\u202Eabc', '__proto__'];

/** The controls that are not covered or disabled. It leaves them in `window.controls`. */
function findControls() {
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox', 'option', 'link'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  const found = [...document.querySelectorAll<HTMLInputElement>(selector)].filter(
    (control) =>
      control.checkVisibility() &&
      !control.readOnly &&
      !control.closest('[inert], [aria-hidden=true], [aria-disabled=true], :disabled'),
  );
  Object.assign(window, { controls: found });
  return found.map((control) => ({
    name: control.ariaLabel ?? control.textContent,
    takesText: control.matches('textarea, input:not([type=checkbox], [type=time], [type=file])'),
    takesNumber: /numeric|decimal/.test(control.inputMode),
    isInDialog: !!control.closest('[role=dialog]'),
    isDocked: !!control.closest('[data-testid=tour-dock]'),
  }));
}

function centreOf(index: number) {
  const control = (window as unknown as { controls: Element[] }).controls[index];
  control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return [x + width / 2, y + height / 2] as const;
}

export class RandomWalk {
  /** What was done, for the report of a failure. */
  readonly trail: string[] = [];
  readonly visits = new Map<string, number>();
  private readonly random: Random;

  constructor(
    private readonly page: Page,
    seed: string,
  ) {
    this.random = randomFor(seed);
  }

  /** Opens the app. Most files that the walk is asked for will be photos. */
  async begin() {
    await this.page.goto('/');
    const photo = await sampleImage(this.page, 'photo.jpg', 80, 60);
    const noPhoto = { ...photo, buffer: Buffer.from('no image') };
    this.page.on('filechooser', (chooser) =>
      chooser.setFiles(this.trail.length % 4 ? photo : noPhoto).catch(() => undefined),
    );
    await this.returnHome();
  }

  /** Goes anywhere, and then back to Home. */
  async roam(steps: number) {
    for (let step = 0; step < steps; step += 1) {
      if (this.random.chance(0.01)) {
        this.trail.push('restart');
        await this.page.reload();
      } else await this.step([]);
      await this.settle();
    }
    await this.returnHome();
  }

  /** On Home it keeps to the day's own buttons, while minutes and now and then a night go by. */
  async travel(steps: number) {
    for (let step = 0; step < steps; step += 1) {
      const controls = await this.controls();
      const isHome = controls.some(({ isDocked }) => isDocked);
      const beside = controls.flatMap(({ name, isDocked }) => (isDocked ? [] : name));
      if (isHome)
        await this.page.clock.fastForward(this.random.chance(0.05) ? '14:00:00' : '12:00');
      if (!isHome && this.random.chance(0.2)) await this.returnHome();
      else await this.step(isHome ? [...beside, ...HOME] : []);
      await this.settle();
    }
    await this.returnHome();
  }

  /** Stays in the open record's form, and ends with its sheets closed. */
  async wanderInForm(steps: number) {
    for (let step = 0; step < steps; step += 1) {
      await this.step(FORM_EXITS);
      await this.settle();
    }
    await this.leaveFor([...HEADER_TAB, ...HOME]);
  }

  async returnHome() {
    await this.settle();
    await this.leaveFor(HOME);
  }

  private async controls() {
    let found: ReturnType<typeof findControls> = [];
    const count = async () => (found = await this.page.evaluate(findControls)).length;
    await expect.poll(count, 'a screen without controls').toBeGreaterThan(0);
    return found;
  }

  private async tap(index: number, times = 1) {
    const [x, y] = await this.page.evaluate(centreOf, index);
    for (let tap = 0; tap < times; tap += 1) await this.page.touchscreen.tap(x, y);
  }

  private async step(avoided: string[]) {
    const { page, random, trail, visits } = this;
    if (random.chance(0.02)) {
      trail.push('Escape');
      return page.keyboard.press('Escape');
    }
    if (random.chance(0.5) && (await page.getByTestId('signature-pad').isVisible())) {
      trail.push('draw');
      await drawSignature(page);
    }

    // Of a few controls the least used, which leads the walk into the corners.
    const controls = await this.controls();
    const open = controls.flatMap(({ name, isInDialog }, index) =>
      isInDialog || !avoided.includes(name) ? index : [],
    );
    if (open.length === 0) return;
    const kind = (index: number) => controls[index].name.replace(/\d+/g, '').slice(0, 24);
    const [index] = Array.from({ length: 3 }, () => open[random.between(0, open.length - 1)]).sort(
      (a, b) => (visits.get(kind(a)) ?? 0) - (visits.get(kind(b)) ?? 0),
    );
    visits.set(kind(index), (visits.get(kind(index)) ?? 0) + 1);
    const { name, takesText, takesNumber } = controls[index];
    const taps = !takesText && random.chance(0.08) ? 2 : 1;
    trail.push(`tap ${taps} × ${name.slice(0, 40)}`);
    await this.tap(index, taps);
    if (!takesText) return;

    const text = random.pick(random.chance(0.15) ? ODDITIES : takesNumber ? NUMBERS : WORDS);
    trail.push(`type ${JSON.stringify(text.slice(0, 40))}`);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('Backspace');
    await (text.length > 8 ? page.keyboard.insertText(text) : page.keyboard.type(text));
  }

  /** Waits for the screen to stand still, and reads it. */
  private async settle() {
    let text = '';
    for (let looks = 0, before = null; text !== before && looks < 10; looks += 1) {
      before = text;
      await this.page.waitForTimeout(30);
      text = await this.page.evaluate(() => document.body.innerText);
    }
    expect(BAD_SIGNS.filter((sign) => text.includes(sign))).toEqual([]);
    expect(text).not.toMatch(MISSING_TEXT);
  }

  /** Closes sheets and goes back until one of these controls shows. */
  private async leaveFor(landmarks: string[]) {
    await expect(async () => {
      const controls = await this.controls();
      const isInDialog = controls.some((control) => control.isInDialog);
      if (!isInDialog && controls.some(({ name }) => landmarks.includes(name))) return;
      const wayOut = WAYS_OUT.map((names) =>
        controls.findIndex(({ name }) => names.includes(name)),
      ).find((index) => index >= 0);
      this.trail.push(`leave by ${wayOut === undefined ? 'Escape' : controls[wayOut].name}`);
      await (wayOut === undefined ? this.page.keyboard.press('Escape') : this.tap(wayOut));
      throw new Error('No way leads back to Home.');
    }).toPass({ intervals: [100], timeout: 60_000 });
    await this.settle();
  }
}
