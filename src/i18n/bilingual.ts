type SameShape<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : SameShape<Texts[Key]>;
};

export interface Bilingual<Texts> {
  en: Texts;
  de: SameShape<Texts>;
}

/** Keeps a feature's two languages side by side. A text missing in German fails the type check. */
export function bilingual<const Texts>(en: Texts, de: NoInfer<SameShape<Texts>>): Bilingual<Texts> {
  return { en, de };
}
