import { createFakeServices } from './fake-services';
import { renderApp } from './render-app';

export { changeText, getCallInputs, pressControl } from './screen-actions';

/** Renders the app at `path` for an admin and returns the services. `seedData(database)` runs first. */
export async function renderManage(path, { seedData, ...options } = {}) {
  const services = createFakeServices({ role: 'admin', ...options });
  seedData?.(services.database);
  await renderApp(services, path);
  return services;
}
