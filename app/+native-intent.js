// Keeps links away from the router, which would let them name any route. The inbox receives them instead.
export function redirectSystemPath({ initial }) {
  return initial ? '/' : null;
}
