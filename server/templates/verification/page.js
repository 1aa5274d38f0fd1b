const input = document.getElementById('file');
const fileName = document.getElementById('file-name');
const expectedHash = document.getElementById('expected-hash').textContent;
let selectedFile = null;

const showResult = (id) => {
  for (const result of document.querySelectorAll('.result')) result.hidden = result.id !== id;
};

// Rejects without HTTPS, where `crypto.subtle` is undefined, and for a file too large for memory.
const computeSha256 = async (file) => {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
};

const checkFile = async (file) => {
  if (!file) return;
  selectedFile = file;
  fileName.textContent = file.name;
  fileName.hidden = false;
  showResult('running');
  const resultId = await computeSha256(file).then(
    (hash) => (hash === expectedHash ? 'match' : 'mismatch'),
    () => 'failed',
  );
  if (file === selectedFile) showResult(resultId);
};

input.addEventListener('change', () => {
  checkFile(input.files[0]);
  // Otherwise choosing the same path again, after the file has changed, fires no event.
  input.value = '';
});
document.addEventListener('dragover', (event) => event.preventDefault());
document.addEventListener('drop', (event) => {
  event.preventDefault();
  checkFile(event.dataTransfer.files[0]);
});
