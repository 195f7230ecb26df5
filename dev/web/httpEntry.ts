// First, so that Fast Refresh is set up before React loads.
import 'expo';
import { connectHttpApi } from '../../src/services/api/httpApi';
import { launch } from './launch';
import { createMovableClock } from './movableClock';

void launch(connectHttpApi(location.origin), createMovableClock());
