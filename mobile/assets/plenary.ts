export interface Seat {
  x: number;
  y: number;
  radius: number;
}

/** The app's mark: a plenary's seats around the rostrum, on a 100 by 54 grid. */
export const PLENARY_SEATS: Seat[] = [
  { x: 50, y: 47, radius: 7 },
  ...[5, 8, 11].flatMap((seats, row) =>
    Array.from({ length: seats }, (_, seat) => {
      const angle = (Math.PI * seat) / (seats - 1);
      const distance = 20 + row * 12.5;
      return {
        x: 50 - distance * Math.cos(angle),
        y: 49.5 - distance * Math.sin(angle),
        radius: 4.2,
      };
    })
  ),
];
