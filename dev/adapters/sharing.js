import { files } from './files';

const startDownload = async (path, { fileName = path.split('/').pop() }) => {
  const link = document.createElement('a');
  link.href = await files.getUri(path);
  link.download = fileName;
  link.click();
  return true;
};

/** The sharing adapter as browser downloads. */
export const sharing = { shareFile: startDownload, saveFile: startDownload };
