import { MountQueue } from '../../src/context/MountQueue';

let frames, mounted, queue;

const nextFrame = () => frames.splice(0).forEach((callback) => callback());
const add = (name, isOnScreen = () => true) => queue.add({ mount: () => mounted.push(name), isOnScreen });

beforeEach(() => {
  frames = [];
  mounted = [];
  queue = new MountQueue();
  global.requestAnimationFrame = (callback) => frames.push(callback);
});

test('a part mounts only in a frame after the one before it has finished', () => {
  const finishFirst = add('first');
  add('second');
  expect(mounted).toEqual([]);
  nextFrame();
  nextFrame();
  expect(mounted).toEqual(['first']);
  finishFirst();
  expect(mounted).toEqual(['first']);
  nextFrame();
  expect(mounted).toEqual(['first', 'second']);
});

test('a part whose tab has come on screen goes before hidden parts that asked earlier', () => {
  let isShown = false;
  add('hidden', () => false);
  add('shown', () => isShown);
  isShown = true;
  nextFrame();
  expect(mounted).toEqual(['shown']);
});

test('a part that is withdrawn never mounts, and holds nothing up', () => {
  const withdraw = add('withdrawn');
  add('wanted');
  withdraw();
  nextFrame();
  expect(mounted).toEqual(['wanted']);
});
