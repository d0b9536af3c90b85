import { ReferenceDataError } from '../core/load_once';
import { REFERENCE_DATA_FAILED } from './scorer';

/** Why a job that needs the reference data failed: the data could not load, or the job itself is at fault. */
export const describeFailure = (job, error) =>
    error instanceof ReferenceDataError
        ? REFERENCE_DATA_FAILED
        : `${job} stopped on an error of its own: ${error.message}`;
