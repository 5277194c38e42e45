import {z} from 'zod';
import type {Api} from '../http/api';

// One page for every ending: anyone can open these addresses, so they must prove nothing.
const RETURN_PAGE = `<!doctype html>
<html lang="es-MX">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Al Corriente</title>
<body style="font-family: system-ui, sans-serif; text-align: center; padding: 48px 24px">
<h1>Regresa a la aplicación</h1>
<p>Al Corriente te mostrará el resultado de tu pago.</p>
<p lang="en">Go back to the app to see the result of your payment.</p>
</body>
</html>`;

export function addReturnPages(api: Api): void {
  api.get(
    '/checkout/:ending',
    {
      schema: {
        summary: 'The HTML page that a checkout returns to',
        params: z.object({ending: z.enum(['success', 'cancel', 'failure'])}),
      },
    },
    (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(RETURN_PAGE),
  );
}
