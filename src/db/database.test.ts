import { aVehicle, freshWorkspace } from '../../test/workspace';
import { vehicles } from './schema';

it('keeps other jobs out of a transaction that fails, and goes on after it', async () => {
  const { db } = await freshWorkspace();
  const jobs = await Promise.allSettled([
    db.write(async (sql) => {
      await sql.insert(vehicles).values(aVehicle({ name: 'Lost' }));
      await new Promise((resolve) => setTimeout(resolve));
      throw new Error('Refused');
    }),
    db.write((sql) => sql.insert(vehicles).values(aVehicle({ name: 'Kept' }))),
    db.read((sql) => sql.select({ name: vehicles.name }).from(vehicles)),
  ]);
  expect(jobs).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
    { value: [{ name: 'Kept' }] },
  ]);
});
