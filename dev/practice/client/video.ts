const FRAME_SIZE = 480;
const FRAME_INTERVAL_MS = 100;

const timers = new WeakMap<HTMLVideoElement, number>();

function drawFrame(context: CanvasRenderingContext2D, hue: number): void {
  const seconds = performance.now() / 1000;
  context.fillStyle = `hsl(${hue} 70% 76%)`;
  context.fillRect(0, 0, FRAME_SIZE, FRAME_SIZE);
  context.fillStyle = "#fffbea";
  context.beginPath();
  context.arc(270, 175 + 12 * Math.sin(seconds / 2), 36, 0, 2 * Math.PI);
  context.fill();
  for (const depth of [0, 1, 2]) {
    context.fillStyle = `hsl(${hue - depth * 10} 42% ${56 - depth * 16}%)`;
    context.beginPath();
    context.moveTo(0, FRAME_SIZE);
    for (let x = 0; x <= FRAME_SIZE; x += 8) {
      context.lineTo(
        x,
        250 + depth * 48 + 14 * Math.sin(x / 55 + depth * 2 + (seconds * (depth + 1)) / 3),
      );
    }
    context.lineTo(FRAME_SIZE, FRAME_SIZE);
    context.fill();
  }
}

/** A canvas stream never ends, so "ended" is dispatched at the `data-duration` of an ancestor. */
function endVideoAtDuration(video: HTMLVideoElement): void {
  const duration = video.closest<HTMLElement>("[data-duration]")?.dataset.duration;
  if (!duration || video.loop || video.paused || video.currentTime < Number(duration)) return;
  video.pause();
  video.dispatchEvent(new Event("ended"));
}

function startVideo(video: HTMLVideoElement): void {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
  });
  const context = canvas.getContext("2d");
  if (!context) return;
  const hue = Number(video.dataset.hue);
  video.muted = true;
  video.srcObject = canvas.captureStream();
  video.ontimeupdate = () => endVideoAtDuration(video);
  drawFrame(context, hue);
  timers.set(
    video,
    window.setInterval(() => {
      if (!video.paused) drawFrame(context, hue);
    }, FRAME_INTERVAL_MS),
  );
  video.onclick = () => (video.paused ? playVideo(video) : video.pause());
  playVideo(video);
}

function playVideo(video: HTMLVideoElement): void {
  // play() rejects when pause() is called before the first frame.
  video.play().catch(() => undefined);
}

const visibilityObserver = new IntersectionObserver(
  (entries) => {
    for (const { target, intersectionRatio } of entries) {
      if (!(target instanceof HTMLVideoElement)) continue;
      clearInterval(timers.get(target));
      if (intersectionRatio >= 0.1) startVideo(target);
      else target.pause();
    }
  },
  { threshold: 0.1 },
);

export function activateVideos(): void {
  for (const video of document.querySelectorAll("video")) visibilityObserver.observe(video);
}
