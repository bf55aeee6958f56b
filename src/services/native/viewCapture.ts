import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services';

const CAPTURE_TIMEOUT_MILLISECONDS = 10_000;

export const viewCapture: ViewCapture = {
  async capturePng(view, pixelSize) {
    // A temporary file can land in Android's external cache, which the share sheet cannot serve.
    const capture = captureRef(view, {
      ...pixelSize,
      sizeUnit: 'px',
      format: 'png',
      result: 'base64',
    });
    // The native module can drop a request without settling it.
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => {
        reject(new Error(`captureRef timed out after ${CAPTURE_TIMEOUT_MILLISECONDS} ms.`));
      }, CAPTURE_TIMEOUT_MILLISECONDS);
      capture.then(resolve, reject).finally(() => clearTimeout(timeoutId));
    });
  },
};
