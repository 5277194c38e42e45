import {
  idempotencyHeadersSchema,
  idParamsSchema,
  paymentSchema,
  referenceQuerySchema,
  type Payment,
} from '@al-corriente/contract';
import type {FastifyReply, FastifySchema} from 'fastify';
import type {Api} from '../http/api';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import {clerkOf, staffOnly} from '../staff/access';
import {createPayment, type PaymentRequest} from './create';
import {findPayment, listCentrePayments} from './queries';
import {cancelPayment, settlePayment} from './settle';
import {toPayment, type StoredPayment} from './storedPayment';

const creation = {
  headers: idempotencyHeadersSchema,
  body: referenceQuerySchema,
  errors: [
    'INVALID_CHECK_DIGIT',
    'REFERENCE_NOT_FOUND',
    'PAYMENT_IN_PROGRESS',
    'KEY_REUSED',
    'REFERENCE_NOT_PAYABLE',
    'PROCESSOR_UNAVAILABLE',
  ],
  response: {200: paymentSchema, 201: paymentSchema},
} satisfies FastifySchema;
const onePayment = {
  params: idParamsSchema,
  errors: ['PAYMENT_NOT_FOUND'],
  response: {200: paymentSchema},
} satisfies FastifySchema;

export function addPaymentRoutes(api: Api, services: Services): void {
  const {db, clock, settings} = services;

  async function requirePayment(id: string): Promise<StoredPayment> {
    const payment = await findPayment(db, id);
    if (!payment) {
      throw new ApiError('PAYMENT_NOT_FOUND', 'Payment not found');
    }
    return payment;
  }

  async function replyWithCreation(
    reply: FastifyReply,
    request: PaymentRequest,
  ): Promise<Payment> {
    const {payment, isNew} = await createPayment(services, request);
    reply.code(isNew ? 201 : 200);
    return toPayment(payment, settings);
  }

  api.post(
    '/payments',
    {schema: {...creation, summary: "Start a citizen's card payment"}},
    (request, reply) =>
      replyWithCreation(reply, {
        ...request.body,
        key: request.headers['idempotency-key'],
        clerk: null,
      }),
  );

  api.post(
    '/staff/payments',
    {
      ...staffOnly,
      schema: {...creation, summary: 'Start a card payment at the counter'},
    },
    (request, reply) =>
      replyWithCreation(reply, {
        ...request.body,
        key: request.headers['idempotency-key'],
        clerk: clerkOf(request),
      }),
  );

  api.get(
    '/payments/:id',
    {schema: {...onePayment, summary: 'Settle a payment and read it'}},
    async request => {
      const payment = await requirePayment(request.params.id);
      return toPayment(await settlePayment(services, payment), settings);
    },
  );

  api.post(
    '/payments/:id/cancel',
    {
      schema: {
        ...onePayment,
        summary: 'Cancel a payment, unless it is being captured',
      },
    },
    async request => {
      const payment = await requirePayment(request.params.id);
      return toPayment(await cancelPayment(services, payment), settings);
    },
  );

  api.get(
    '/staff/payments',
    {
      ...staffOnly,
      schema: {
        summary:
          "List this centre's payments of today, and older unfinished ones",
        response: {200: paymentSchema.array()},
      },
    },
    async request => {
      const payments = await listCentrePayments(
        db,
        clerkOf(request).centreId,
        clock,
      );
      return payments.map(payment => toPayment(payment, settings));
    },
  );
}
