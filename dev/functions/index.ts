export * from '../../functions/src/callables';
