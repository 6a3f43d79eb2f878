#!/usr/bin/env node
import { runUntilStopped } from './runUntilStopped';
import { readSettings } from './settings';
import { startServer } from './startServer';

await runUntilStopped(async () => startServer(readSettings(process.env)));
