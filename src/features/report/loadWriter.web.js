export const loadWriter = () => import('./writeReport.js');
