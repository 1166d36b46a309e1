/** A phone has no tab to close. */
export const warnBeforeClosing = (): (() => void) => () => undefined;

/** A phone has no address bar. */
export const forgetAddress = (): void => undefined;

/** A phone has every screen in its bundle, and nothing to fetch again. */
export const reloadPage = (): void => undefined;
