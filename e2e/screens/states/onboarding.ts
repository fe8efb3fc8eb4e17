export default [{ name: 'welcome', records: {} }];
