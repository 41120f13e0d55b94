import { listRecords } from '../database/records';
import { createOwnerDevice, type TestDevice } from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { waitUntil } from '../testing/waitUntil';
import { baseApi, createQueryFn } from './baseApi';

const onAppliancesRead = jest.fn();
const { countAppliances } = baseApi.injectEndpoints({
  endpoints: build => ({
    countAppliances: build.query<number, void>({
      queryFn: createQueryFn(async ({ database }) => {
        const appliances = await listRecords(database, 'appliance');
        await onAppliancesRead();
        return appliances.length;
      }),
      providesTags: ['appliance'],
    }),
  }),
}).endpoints;

let device: TestDevice;

beforeEach(async () => {
  onAppliancesRead.mockReset();
  device = await createOwnerDevice();
});

test('a query that began before a save runs again', async () => {
  onAppliancesRead.mockImplementationOnce(() => saveAppliance(device));

  device.runtime.store.dispatch(countAppliances.initiate());

  await waitUntil(() =>
    expect(countAppliances.select()(device.getState()).data).toBe(1),
  );
});

test('a save does not rerun a query on another type', async () => {
  await saveAppliance(device);
  await device.runtime.store.dispatch(countAppliances.initiate());

  await saveReading(device);

  await Promise.all(
    device.runtime.store.dispatch(baseApi.util.getRunningQueriesThunk()),
  );
  expect(onAppliancesRead).toHaveBeenCalledTimes(1);
});
