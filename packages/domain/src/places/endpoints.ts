import type { EndpointGroup } from '../api/endpoint.ts';

export const placeEndpoints = {} satisfies EndpointGroup;
