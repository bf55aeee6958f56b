/** Returns noon on `day` in the current time zone. */
export function toLocalNoon(day) {
  return new Date(`${day}T12:00:00`);
}
