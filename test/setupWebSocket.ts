import { WebSocket } from 'ws';

// Node 20 has no global WebSocket. Every Node version gets `ws`, so that tests behave alike.
Object.assign(globalThis, { WebSocket });
