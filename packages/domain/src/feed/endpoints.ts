import type { EndpointGroup } from '../api/endpoint.ts';

export const feedEndpoints = {} satisfies EndpointGroup;
