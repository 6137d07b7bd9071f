import { PREVIEW_URL } from './emulators/config';
import { runCommand } from './stack/runCommand';
import { startStack } from './stack/startStack';

runCommand(async () => {
  console.log('Starting the Firebase emulators and the preview. This takes a minute or two.');
  const processes = await startStack(['backend', 'preview'], ({ to, subject, text }) =>
    console.log(`\nEmail to ${to}: ${subject}\n${text}`),
  );
  console.log(`\nÉgard is running at ${PREVIEW_URL}\n`);
  await Promise.race(processes.map(({ failure }) => failure));
});
