import { config } from 'zod';

// The content security policy forbids generated code. This must load before any schema.
config({ jitless: true });
