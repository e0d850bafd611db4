const USUAL_FONT_SIZE = 16;

/** Sizes in points would ignore the font size chosen in the browser. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
