const download = async (name, base64) => {
  const link = document.createElement('a');
  Object.assign(link, {
    download: name,
    href: `data:image/png;base64,${base64}`,
  }).click();
  return 'downloaded';
};

export const DELIVERIES = {Export: download};
