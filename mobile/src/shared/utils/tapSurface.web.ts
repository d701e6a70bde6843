import type { GestureResponderEvent } from 'react-native';
import type { TapSurface } from './tapTypes';

// For a key press, React Native for Web passes the browser's own event.
const clickOf = (event: GestureResponderEvent): MouseEvent =>
  (event.nativeEvent ?? event) as unknown as MouseEvent;
const elementOf = (view: unknown): HTMLElement => view as HTMLElement;

/** A place that would refuse a click also fails the hit test, so that software which drives the page knows to wait. */
export const tapSurface: TapSurface = {
  pressProps: onClick => ({ onClick }),
  tapOf: event => {
    const { detail, clientX, clientY, timeStamp } = clickOf(event);
    return detail > 0 ? { x: clientX, y: clientY, at: timeStamp } : undefined;
  },
  boxOf: view => elementOf(view).getBoundingClientRect(),
  shield: (event, reach, until) => {
    const { clientX: x, clientY: y } = clickOf(event);
    const control = elementOf(event.currentTarget);
    const label = control.ariaLabel;
    const cover = document.createElement('div');
    cover.style.cssText = `position: fixed; z-index: 10000; left: ${x - reach}px; top: ${y - reach}px; padding: ${reach}px`;
    const follow = (): void => {
      cover.remove();
      if (performance.now() >= until) {
        return;
      }
      const isStillThere =
        control.contains(document.elementFromPoint(x, y)) &&
        control.ariaLabel === label;
      if (!isStillThere) {
        document.body.append(cover);
      }
      requestAnimationFrame(follow);
    };
    requestAnimationFrame(follow);
  },
  hold: (view, ms) => {
    const deafness = elementOf(view).animate(
      { pointerEvents: ['none', 'none'] },
      { fill: 'both' },
    );
    // Animations count from the last frame, so on a busy page they end early.
    setTimeout(() => deafness.cancel(), ms);
  },
};
