export { ReportExport } from './ReportExport.js';
