/** A point or a vector. As on the screen, x increases to the right and y downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rectangle extends Point, Size {}

export interface Segment {
  start: Point;
  end: Point;
}

/** A circular arc. Angles are clockwise on the screen from the positive x axis. */
export interface Arc {
  center: Point;
  radius: number;
  startDeg: number;
  sweepDeg: number;
}

/** The size of a canvas and of what is drawn on it, in points. */
export interface Viewport extends Size {
  labelFontSize: number;
  /** The width of a ray's bright core. */
  rayWidth: number;
}
