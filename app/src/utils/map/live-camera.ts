import { offsetOf, type Camera } from "./projection";
import { OVERSCAN } from "./scene";

const FOLLOW_MS = 180;

function isNear(one: Camera, other: Camera, pixels: number, zoomLevels: number): boolean {
  const { x, y } = offsetOf(one, other);
  return Math.max(Math.abs(x), Math.abs(y)) < pixels && Math.abs(one.zoom - other.zoom) < zoomLevels;
}

/**
 * Where the sketch map looks in this very frame. Between reports the drawn sheet is only shifted and scaled,
 * which costs the same for ten pins as for thousands.
 */
export class LiveCamera {
  private readonly listeners = new Set<() => void>();
  private readonly reported = new WeakSet<Camera>();
  private drawn: Camera;
  private frame = 0;
  private report?: (camera: Camera) => void;

  constructor(private camera: Camera) {
    this.drawn = camera;
    this.reported.add(camera);
  }

  readonly current = (): Camera => this.camera;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      this.halt();
    };
  };

  reportTo(report: (camera: Camera) => void): void {
    this.report = report;
  }

  /** Goes where the map's owner wants it. The sheet is already drawn for that place. */
  follow(wanted: Camera): void {
    if (this.reported.has(wanted)) return;
    this.halt();
    const isSame = isNear(this.camera, wanted, 1, 0.001);
    this.drawn = wanted;
    if (isSame || !isNear(this.camera, wanted, 2 * OVERSCAN, 2.5)) this.show(wanted);
    else this.glide(wanted, FOLLOW_MS, (step) => this.show(step));
  }

  /** Asks for a new sheet before the edge of the drawn one comes into view. */
  move(camera: Camera): void {
    this.show(camera);
    if (!isNear(this.drawn, camera, OVERSCAN * 0.6, 0.5)) this.settle();
  }

  coast(goal: Camera, ms: number): void {
    this.glide(goal, ms, (step) => {
      this.move(step);
      if (step === goal) this.settle();
    });
  }

  settle(): void {
    if (this.drawn === this.camera) return;
    this.drawn = this.camera;
    this.reported.add(this.camera);
    this.report?.(this.camera);
  }

  halt(): void {
    cancelAnimationFrame(this.frame);
  }

  private show(camera: Camera): void {
    this.camera = camera;
    this.listeners.forEach((listener) => listener());
  }

  private glide(goal: Camera, ms: number, onStep: (camera: Camera) => void): void {
    const [from, began] = [this.camera, performance.now()];
    const step = (): void => {
      const left = Math.max(0, 1 - (performance.now() - began) / ms) ** 3;
      if (left === 0) return onStep(goal);
      const eased = (part: keyof Camera): number => goal[part] + (from[part] - goal[part]) * left;
      onStep({ lat: eased("lat"), lng: eased("lng"), zoom: eased("zoom") });
      this.frame = requestAnimationFrame(step);
    };
    this.frame = requestAnimationFrame(step);
  }
}
