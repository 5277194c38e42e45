// The phone imports this file, so it must stay free of zod.

/** The concept of every vehicle's reference. */
export const VEHICLE_TAX_CONCEPT = 'Tenencia y refrendo';

/** The agency of every vehicle's reference, and the issuer of all slips and paper. */
export const FINANCE_AUTHORITY = 'Secretaría de Finanzas';
