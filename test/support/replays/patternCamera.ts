import type { Page } from "@playwright/test";

import { CORNER_FRACTION, type Person } from "./clips";

/** From the next page load on, the camera shows the colour and corner marks of `person`, with their tone. */
export async function installPatternCamera(page: Page, person: Person) {
  await page.addInitScript(
    ({ width, height, color, cornerColor, toneHz, cornerFraction }) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement("canvas"), { width, height });
        const context = canvas.getContext("2d")!;
        const [markWidth, markHeight] = [width * cornerFraction, height * cornerFraction];
        // A canvas produces a frame only when it is drawn on.
        setInterval(() => {
          context.fillStyle = `rgb(${color})`;
          context.fillRect(0, 0, width, height);
          context.fillStyle = `rgb(${cornerColor})`;
          for (const x of [0, width - markWidth]) {
            for (const y of [0, height - markHeight]) context.fillRect(x, y, markWidth, markHeight);
          }
        }, 100);

        const audio = new AudioContext();
        const microphone = audio.createMediaStreamDestination();
        const oscillator = new OscillatorNode(audio, { frequency: toneHz });
        oscillator.connect(new GainNode(audio, { gain: 0.1 })).connect(microphone);
        oscillator.start();
        return new MediaStream([...microphone.stream.getTracks(), ...canvas.captureStream().getTracks()]);
      };
    },
    { ...person, cornerFraction: CORNER_FRACTION },
  );
}
