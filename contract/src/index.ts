export * from './errors';
export {idParamsSchema} from './fields';
export * from './files';
export * from './payments';
export * from './references';
export * from './staff';
export * from './turns';
export * from './vehicles';
