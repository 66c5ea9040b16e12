import { openServices } from '../../services/services';
import { createPhone } from '../fakes/phone';
import { fieldsOf } from './items';

/** Lets every promise chain that is under way run to its end. */
export const settled = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Starts the services in a new process, without any screen. */
export async function start(phone) {
  const services = await openServices(phone.adapters());
  await services.catchUp();
  return {
    ...services,
    phone,
    stored: () => services.store.household.get().items,
    async add(...entries) {
      await services.items.add(entries.map(fieldsOf));
      await services.reminders.sync();
    },
  };
}

export async function startWith(entries, options?) {
  const app = await start(await createPhone(options));
  if (entries.length > 0) await app.add(...entries);
  return app;
}
