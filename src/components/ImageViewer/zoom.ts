export const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** Measured from the centre of the stage. */
export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  stage: Size;
  /** The picture's size before any zoom. */
  picture: Size;
}

export interface Pose extends Point {
  scale: number;
}

export const NO_SIZE: Size = { width: 0, height: 0 };
export const WHOLE: Pose = { x: 0, y: 0, scale: 1 };

/** The largest picture of this width-to-height `shape` that the stage holds. */
export function fitted(shape: number, stage: Size): Size {
  const width = Math.min(stage.width, stage.height * shape);
  return { width, height: width / shape };
}

/** Moves the picture, but never its edge into the stage. */
export function panned(pose: Pose, by: Point, { stage, picture }: Frame): Pose {
  'worklet';
  const held = (offset: number, side: keyof Size): number => {
    const slack = Math.max(0, (picture[side] * pose.scale - stage[side]) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  };
  return {
    x: held(pose.x + by.x, 'width'),
    y: held(pose.y + by.y, 'height'),
    scale: pose.scale,
  };
}

/** Zooms so that the detail under `focus` stays there. */
export function zoomed(
  pose: Pose,
  wanted: number,
  focus: Point,
  frame: Frame,
): Pose {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, wanted));
  const growth = scale / pose.scale - 1;
  return panned(
    { x: pose.x, y: pose.y, scale },
    { x: (pose.x - focus.x) * growth, y: (pose.y - focus.y) * growth },
    frame,
  );
}
