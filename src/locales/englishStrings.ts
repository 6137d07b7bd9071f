import { account } from './en/account';
import { archive } from './en/archive';
import { capture } from './en/capture';
import { common } from './en/common';
import { copySheet } from './en/copySheet';
import { domain } from './en/domain';
import { dossier } from './en/dossier';
import { exportImport } from './en/exportImport';
import { home } from './en/home';
import { input } from './en/input';
import { sync } from './en/sync';

export const englishStrings = {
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
