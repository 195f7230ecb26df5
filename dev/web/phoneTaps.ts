const CONTROLS =
  '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/**
 * React Native presses a control as the finger lifts. react-native-web waits for the
 * browser's click, which first hovers and focuses the control with an imagined mouse.
 */
export function pressAsFingerLifts(): void {
  let isTap = false;
  addEventListener('touchstart', ({ touches }) => {
    isTap = touches.length === 1;
  });
  addEventListener('touchmove', () => {
    isTap = false;
  });
  addEventListener('touchend', event => {
    const control = (event.target as Element).closest<HTMLElement>(CONTROLS);
    if (!isTap || !control || !event.cancelable) return;
    event.preventDefault();
    control.click();
  });
}
