/** Real touches and Pencil contacts, through Chromium's own input. */
export const createHands = (cdp) => {
  const down = new Map();
  const send = (type, points) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([id, {x, y}]) => ({id, x, y})),
    });
  const place = (type) => (points) => {
    Object.entries(points).forEach(([id, point]) =>
      down.set(Number(id), point),
    );
    return send(type, [...down]);
  };
  const pen = (type, buttons) => (point) =>
    cdp.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      buttons,
      button: 'left',
      clickCount: 1,
      pointerType: 'pen',
    });

  const hands = {
    /** Each takes points by finger, as {0: point, 1: point} or an array. */
    land: place('touchStart'),
    slide: place('touchMove'),
    lift: (...ids) => {
      const lifted = [...down].filter(
        ([id]) => ids.length === 0 || ids.includes(id),
      );
      lifted.forEach(([id]) => down.delete(id));
      return send('touchEnd', down.size > 0 ? lifted : []);
    },
    cancel: () => {
      down.clear();
      return send('touchCancel', []);
    },
    // Sent without waiting, since a software renderer's frames are slow.
    tap: (...points) => Promise.all([hands.land(points), hands.lift()]),
    draw: (first, ...rest) =>
      Promise.all([
        hands.land([first]),
        ...rest.map((point) => hands.slide([point])),
        hands.lift(),
      ]),
    /** Draws through every point, which `draw` lets the browser thin out. */
    trace: async (first, second, ...rest) => {
      await Promise.all([hands.land([first]), hands.slide([second])]);
      for (const point of rest) await hands.slide([point]);
      await hands.lift();
    },
    pencil: {
      land: pen('mousePressed', 1),
      slide: pen('mouseMoved', 1),
      lift: pen('mouseReleased', 0),
    },
  };
  return hands;
};
