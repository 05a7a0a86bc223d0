import { z } from 'zod';

// zod calls `new Function` when it creates an object schema, which the Content-Security-Policy forbids.
z.config({ jitless: true });
