import { configure } from '@testing-library/react-native';

import { TEST_START_MS } from './test-clock';

// The first render of a file loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => jest.useFakeTimers({ now: TEST_START_MS }));
