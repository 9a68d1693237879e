// The GPS recording screen.
export default [{ name: 'GpsRecord', path: 'record', load: () => import('./GpsRecordScreen') }];
