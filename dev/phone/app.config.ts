// Expo compiles this file only. The loader lets it import other TypeScript files.
import 'tsx/cjs';

import { buildExpoConfig } from '../../config/expoConfig';

export default buildExpoConfig('../..');
