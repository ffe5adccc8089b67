export * from './days'
export * from './labels'
export * from './zones'
