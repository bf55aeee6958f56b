import { v4 as createUuid } from 'uuid';
import { toDay } from '../src/modules/dates/day';
import type { DeviceLocale } from '../src/modules/locale/deviceLocale';
import type {
  FilePicker,
  FileService,
  InlineDatePickerProps,
  Services,
  ViewCapture,
} from '../src/services/services';
import { createBrowserDatabase } from './browserDatabase';

/** A browser reports no currency, so the preview knows a few regions and otherwise uses euros. */
const CURRENCY_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  EG: 'EGP',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  US: 'USD',
};

function getBrowserLocale(): DeviceLocale {
  // The canonical form drops suffixes such as `@posix`, which `Intl` rejects.
  const languageTag = new Intl.NumberFormat().resolvedOptions().locale;
  const countryCode = new Intl.Locale(languageTag).maximize().region ?? 'US';
  return { languageTag, countryCode, currencyCode: CURRENCY_BY_COUNTRY[countryCode] ?? 'EUR' };
}

function createDownloads(): FileService {
  const namesByUri = new Map<string, string>();
  return {
    async writeExport({ name, mimeType, content, encoding }) {
      const data =
        encoding === 'base64'
          ? Uint8Array.from(atob(content), byte => byte.charCodeAt(0))
          : content;
      const uri = URL.createObjectURL(new Blob([data], { type: mimeType }));
      namesByUri.set(uri, name);
      return uri;
    },
    async openShareSheet(uri) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: namesByUri.get(uri),
      }).click();
    },
    async clearExports() {
      namesByUri.forEach((_name, uri) => URL.revokeObjectURL(uri));
      namesByUri.clear();
    },
  };
}

const fileInputPicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};

const canvasCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    const { default: renderToCanvas } =
      require('html2canvas-pro') as typeof import('html2canvas-pro');
    // A copy outside the preview's scaled parent is drawn at its own layout size.
    const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
    Object.assign(copy.style, { position: 'fixed', top: '0', left: '0', zIndex: '-1' });
    document.body.append(copy);
    try {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const scale = width / copy.getBoundingClientRect().width;
      await renderToCanvas(copy, { canvas, scale, logging: false });
      return canvas.toDataURL('image/png').replace(/^.*,/, '');
    } finally {
      copy.remove();
    }
  },
};

function DateInput({ value, maximumDay, onChange, colorScheme }: InlineDatePickerProps) {
  const style = {
    colorScheme,
    margin: 24,
    padding: 12,
    borderRadius: 12,
    border: '1px solid #8e93a3',
    font: '18px Inter-Regular',
  };
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      max={maximumDay}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={style}
    />
  );
}

export function createBrowserServices(sampleName: string | null): Services {
  return {
    database: createBrowserDatabase(sampleName),
    clock: { getTimestamp: () => new Date().toISOString(), getToday: () => toDay(new Date()) },
    createId: () => createUuid(),
    locale: getBrowserLocale(),
    haptics: { playImpact() {} },
    files: createDownloads(),
    filePicker: fileInputPicker,
    viewCapture: canvasCapture,
    datePicker: { kind: 'inline', Control: DateInput },
    setSystemAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    logError: console.error,
  };
}
