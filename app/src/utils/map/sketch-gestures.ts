import type { Point } from "@waidkreis/contracts/schemas/common";
import { TARGET } from "../../constants/theme";
import type { LiveCamera } from "./live-camera";
import { apart, holding, minus, offsetOf, pointAt, type Pixel } from "./projection";
import type { MapBaseProps, MapEvents } from "./scene";

type Listeners = MapEvents & Pick<MapBaseProps, "markers" | "onMarkerPress">;

/** A gloved finger wanders this far in a tap. */
const SLOP = 9;
const LONG_PRESS_MS = 550;
const DOUBLE_TAP_MS = 300;
const COAST_MS = 600;
const STRAY_CLICK_MS = 1000;
const JUST_NOW_MS = 90;

function middleOf([one = { x: 0, y: 0 }, other = one]: Pixel[]): Pixel {
  return { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 };
}

function spreadOf([one, other]: Pixel[]): number {
  return one && other ? Math.max(1, apart(one, other)) : 1;
}

/** Turns fingers, as offsets from the middle of the view, into pans, pinches, taps and dragged handles. */
export class SketchGestures {
  private listeners: Listeners = { markers: [] };
  private state: "over" | "resting" | "moving" = "over";
  private fingers: Pixel[] = [];
  private trail: (Pixel & { at: number })[] = [];
  private handle?: { id: string; grip: Pixel };
  private lastTap?: Pixel & { at: number };
  private endedAt = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly live: LiveCamera) {}

  listen(listeners: Listeners): void {
    this.listeners = listeners;
  }

  /** After a tap or pan, a browser clicks whatever pin then lies under the finger. A real press has a touch of its own. */
  readonly pressMarker = (id: string): void => {
    if (performance.now() - this.endedAt > STRAY_CLICK_MS) this.listeners.onMarkerPress?.(id);
  };

  touch(fingers: Pixel[]): void {
    clearTimeout(this.timer);
    this.live.halt();
    this.dropHandle();
    this.fingers = fingers;
    this.trail = [];
    this.endedAt = -Infinity;
    this.state = fingers.length > 1 ? "moving" : "resting";
    this.handle = fingers.length > 1 ? undefined : this.handleAt(middleOf(fingers));
  }

  /** The finger rests on the bare map, not on a pin. */
  awaitLongPress(): void {
    const { onLongPress } = this.listeners;
    if (!onLongPress) return;
    this.timer = setTimeout(() => {
      if (this.state !== "resting") return;
      this.state = "over";
      onLongPress(this.pointUnderFinger());
    }, LONG_PRESS_MS);
  }

  isDrag(fingers: Pixel[]): boolean {
    return (
      this.state === "moving" || (this.state === "resting" && apart(middleOf(fingers), middleOf(this.fingers)) > SLOP)
    );
  }

  drag(fingers: Pixel[]): void {
    if (!this.isDrag(fingers)) return;
    const [before, camera] = [this.fingers, this.live.current()];
    this.state = "moving";
    this.fingers = fingers;
    if (this.handle) return this.listeners.onPinDrag?.(this.handle.id, this.pointUnderFinger());
    if (fingers.length !== before.length) return;
    this.trail = fingers.length > 1 ? [] : [...this.trail.slice(-12), { ...middleOf(fingers), at: performance.now() }];
    const zoom = camera.zoom + Math.log2(spreadOf(fingers) / spreadOf(before));
    this.live.move(holding(pointAt(camera, middleOf(before)), middleOf(fingers), zoom));
  }

  release(): "tap" | "drag" {
    const { state } = this;
    this.cancel();
    if (state === "resting") this.tap();
    if (state === "moving") this.fling();
    return state === "moving" ? "drag" : "tap";
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.endedAt = performance.now();
    this.dropHandle();
    this.state = "over";
    this.live.settle();
  }

  /** For wheel and arrow keys, which have no release. */
  nudge(from: Pixel, to: Pixel, zoomLevels: number): void {
    const camera = this.live.current();
    this.live.halt();
    this.live.move(holding(pointAt(camera, from), to, camera.zoom + zoomLevels));
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.live.settle(), JUST_NOW_MS);
  }

  private pointUnderFinger(): Point {
    return pointAt(this.live.current(), minus(middleOf(this.fingers), this.handle?.grip ?? { x: 0, y: 0 }));
  }

  private handleAt(finger: Pixel): typeof this.handle {
    const distance = ({ grip }: { grip: Pixel }): number => Math.hypot(grip.x, grip.y);
    return this.listeners.markers
      .filter(({ look }) => look === "handle")
      .map((pin) => ({ id: pin.id, grip: minus(finger, offsetOf(this.live.current(), pin)) }))
      .filter((handle) => distance(handle) <= TARGET / 2)
      .sort((one, other) => distance(one) - distance(other))[0];
  }

  private dropHandle(): void {
    if (this.handle && this.state === "moving") this.listeners.onPinDrop?.(this.handle.id, this.pointUnderFinger());
    this.handle = undefined;
  }

  private tap(): void {
    const [tap, last] = [{ ...middleOf(this.fingers), at: performance.now() }, this.lastTap];
    const isSecond = last && tap.at - last.at < DOUBLE_TAP_MS && apart(tap, last) < 2 * SLOP;
    this.lastTap = isSecond ? undefined : tap;
    if (isSecond) this.live.coast(holding(this.pointUnderFinger(), tap, this.live.current().zoom + 1), DOUBLE_TAP_MS);
    else this.listeners.onPress?.(this.pointUnderFinger());
  }

  private fling(): void {
    const recent = this.trail.filter(({ at }) => performance.now() - at < JUST_NOW_MS);
    const [first, last, camera] = [recent[0], recent.at(-1), this.live.current()];
    if (!first || !last || last.at - first.at < JUST_NOW_MS / 3) return;
    // A glide starts at three times its mean speed.
    const reach = COAST_MS / 3 / (last.at - first.at);
    const { x, y } = minus(last, first);
    this.live.coast(holding(camera, { x: x * reach, y: y * reach }, camera.zoom), COAST_MS);
  }
}
