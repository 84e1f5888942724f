import type { EndpointGroup } from '../api/endpoint.ts';

export const exploreEndpoints = {} satisfies EndpointGroup;
