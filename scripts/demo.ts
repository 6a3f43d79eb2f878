import { runUntilStopped } from '../apps/server/src/runUntilStopped';
import { startDemoServer } from './demoServer';

await runUntilStopped(() => startDemoServer('demo'));
