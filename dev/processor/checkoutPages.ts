import {html} from '../../src/documents/html';
import {formatTotal} from '../../src/lib/money';
import type {LedgerEntry} from './ledger';
import {testCards} from './testCards';

export function checkoutPage(
  {order, request}: LedgerEntry,
  error = '',
): string {
  return html`<!doctype html>
    <html lang="es">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Banco de Pruebas</title>
      <style>
        * {
          box-sizing: border-box;
        }
        body {
          margin: 0;
          font:
            15px system-ui,
            sans-serif;
          color: #1f2933;
          background: #fff;
        }
        header {
          padding: 14px 16px;
          background: #0f5c4d;
          color: #fff;
          font-weight: 700;
        }
        form {
          padding: 0 16px 16px;
        }
        h1 {
          margin: -8px 0 16px;
          font-size: 26px;
        }
        label {
          display: block;
          flex: 1;
          margin-bottom: 12px;
          font-size: 13px;
        }
        input,
        button {
          width: 100%;
          padding: 12px;
          border: 1px solid #7b8794;
          border-radius: 4px;
          font: inherit;
          font-size: 16px;
          background: none;
        }
        .pair {
          display: flex;
          gap: 12px;
        }
        .pay {
          background: #0f5c4d;
          color: #fff;
          font-weight: 700;
          margin-bottom: 8px;
        }
        .card {
          display: flex;
          justify-content: space-between;
          border: 0;
          padding: 6px 0;
          font-size: 13px;
          cursor: pointer;
        }
        [role='alert'] {
          color: #b91c1c;
        }
      </style>
      <header>Banco de Pruebas · Pago seguro</header>
      <form method="post">
        <p>${request.description}</p>
        <h1>${formatTotal(order.amountCents)}</h1>
        <label
          >Número de tarjeta<input
            name="number"
            inputmode="numeric"
            autocomplete="off"
            required
        /></label>
        <div class="pair">
          <label>Vencimiento<input value="12/30" /></label>
          <label>CVV<input value="123" /></label>
        </div>
        <p role="alert">${error}</p>
        <button class="pay">Pagar</button>
        <button name="cancel" value="yes" formnovalidate>Cancelar</button>
        <p><b>Tarjetas de prueba</b></p>
        ${Object.values(testCards).map(
          card =>
            html`<button
              type="button"
              class="card"
              value="${card.number}"
              onclick="form.number.value = value">
              <span>${card.number}</span><span>${card.label}</span>
            </button>`,
        )}
      </form>
    </html>`.markup;
}

/** A phone's web view follows the address. The preview's iframe hides it, so there the page reports it. */
export function leavingPage(returnUrl: string): string {
  return html`<!doctype html>
    <a href="${returnUrl}">Continuar</a>
    <script>
      const {href} = document.links[0];
      window === parent
        ? location.replace(href)
        : parent.postMessage({checkoutUrl: href}, '*');
    </script>`.markup;
}
