import {MAX_NAME_LENGTH} from './limits';

const COPY_SUFFIX = ' copy';

export const nextUntitledName = (artworks) => {
  const taken = new Set(artworks.map(({name}) => name));
  let number = 1;
  while (taken.has(`Untitled ${number}`)) number += 1;
  return `Untitled ${number}`;
};

export const nameOfCopy = (name) =>
  [...name]
    .slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)
    .join('')
    .trimEnd() + COPY_SUFFIX;

// A leading dot would hide the file.
export const exportFileName = (name, date) =>
  `${name.replace(/[/\\%#?:\p{Cc}]|^\./gu, '_')}-${date}.png`;
