* { margin: 0; }
[hidden] { display: none !important; }
body { background: #f9fafb; color: #1f2937; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header, main { padding-inline: max(16px, 50% - 17rem); }
header { padding-block: 24px 56px; background: #7c3aed; color: #ffffff; }
main { display: grid; gap: 16px; margin-top: -32px; padding-bottom: 32px; }
h1 { margin: 20px 0 4px; font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1.125rem; }
dt, small { color: #6b7280; font-size: 0.875rem; }
small { display: block; text-align: center; }
dd { font-weight: 600; }
dd + dt { margin-top: 12px; }
code { font: 0.875rem/1.5 ui-monospace, monospace; user-select: all; }
input { position: absolute; width: 1px; opacity: 0; }
label { display: block; margin-bottom: 12px; padding: 16px; border-radius: 12px; background: #7c3aed; color: #ffffff; font-weight: 600; text-align: center; cursor: pointer; }
label:hover, label:active { background: #6d28d9; }
input:focus-visible + label { outline: 2px solid #1f2937; outline-offset: 2px; }
.brand { display: flex; align-items: center; gap: 6px; font-size: 1.125rem; font-weight: 700; }
.card { padding: 20px; border: 1px solid #e5e7eb; border-radius: 16px; background: #ffffff; }
.result { display: flex; gap: 12px; margin-bottom: 16px; padding: 16px; border-radius: 12px; background: #f3f4f6; }
.result span { flex: none; font-size: 1.5rem; font-weight: 700; line-height: 1; }
#file-name { margin-bottom: 8px; color: #4b5563; font-size: 0.875rem; }
#match { background: #ecfdf5; color: #047857; }
#mismatch { background: #fef2f2; color: #b91c1c; }
#failed { background: #fef3c7; color: #92400e; }
