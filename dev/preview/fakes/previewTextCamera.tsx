import type { CSSProperties, ReactNode } from 'react';

import { DARK_COLORS } from '../../../components/theme/tokens';
import type { TextCameraProps, TextCameraService } from '../../../src/services/device/types';
import {
  buildCardZone,
  buildPassportZone,
  CARD_FRONT_TEXT,
  OLD_CARD_TEXT,
} from '../../../test/builders/idDocuments';
import { getDeviceSettings } from '../deviceSettings';

const SPECIMENS = {
  'Old card': OLD_CARD_TEXT,
  'Card front': CARD_FRONT_TEXT,
  'Card back': buildCardZone(),
  Passport: buildPassportZone(),
};

const PANEL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  alignContent: 'center',
  gap: 4,
  padding: '0 11%',
  color: DARK_COLORS.text,
  font: '13px system-ui',
  textAlign: 'center',
};
const CONTROL_STYLE: CSSProperties = {
  minHeight: 32,
  minWidth: 0,
  border: `1px solid ${DARK_COLORS.outline}`,
  borderRadius: 6,
  background: DARK_COLORS.page,
  color: DARK_COLORS.text,
  font: 'inherit',
};

/** Shows no picture. Each button, or pasted text, is one frame for the app's real parser. */
function PreviewTextCamera({ isTorchOn, onText }: TextCameraProps): ReactNode {
  return (
    <div lang="en" style={{ ...PANEL_STYLE, background: isTorchOn ? DARK_COLORS.divider : undefined }}>
      <strong style={{ gridColumn: '1 / -1' }}>Fake camera, made-up IDs</strong>
      {Object.entries(SPECIMENS).map(([name, text]) => (
        <button key={name} style={CONTROL_STYLE} onClick={() => onText(text)}>
          {name}
        </button>
      ))}
      <textarea
        aria-label="Recognised text"
        placeholder="Or paste recognised text"
        rows={1}
        style={{
          ...CONTROL_STYLE,
          gridColumn: '1 / -1',
          boxSizing: 'border-box',
          padding: 7,
          resize: 'none',
        }}
        onChange={(event) => onText(event.target.value)}
      />
    </div>
  );
}

export function createPreviewTextCamera(): TextCameraService {
  return {
    requestPermission: async () => getDeviceSettings().cameraPermission,
    TextCamera: PreviewTextCamera,
  };
}
