/** Props that let the space bar press any control. A phone needs none. */
export const pressOnSpace = {};
