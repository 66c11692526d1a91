import sharp from 'sharp';

export const photo = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function upload(client, bytes?) {
  const form = new FormData();
  form.set(
    'file',
    new Blob([bytes ?? (await photo().jpeg().toBuffer())], {
      type: 'image/jpeg',
    }),
    'foto.jpg'
  );
  return client.post('/files', form);
}

export async function download({ url }, { token }, id) {
  const response = await fetch(`${url}/files/${id}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  return {
    status: response.status,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
