import type { ReactNode } from 'react';

export type CaptureRoutes = {
  IdScan: { dossierId: string };
};

export function renderCaptureScreens(): ReactNode {
  return null;
}
