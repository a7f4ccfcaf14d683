export * from './chart-periods';
export * from './record-summaries';
export { renderReport } from './render-report';
export type * from './report-document';
export * from './serialize-csv';
export * from './worst-days';
export * from './timeline-items';
