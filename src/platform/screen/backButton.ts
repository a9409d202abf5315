/** On a phone the native stack answers Android's button and the swipe on iOS by itself. */
export function followScreens(_aboveHome: number, _goBack: () => void): void {}
