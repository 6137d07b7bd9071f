import { account } from './fr/account';
import { archive } from './fr/archive';
import { capture } from './fr/capture';
import { common } from './fr/common';
import { copySheet } from './fr/copySheet';
import { domain } from './fr/domain';
import { dossier } from './fr/dossier';
import { exportImport } from './fr/exportImport';
import { home } from './fr/home';
import { input } from './fr/input';
import { sync } from './fr/sync';

export const frenchStrings = {
  account,
  archive,
  capture,
  common,
  copySheet,
  domain,
  dossier,
  exportImport,
  home,
  input,
  sync,
};
