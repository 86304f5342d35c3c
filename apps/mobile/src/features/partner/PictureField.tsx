import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ApiFailure } from '@/api/client';
import { uploadImage } from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Picture } from '@/components/ui/Picture';
import { Inline } from '@/components/ui/Stack';
import { radii } from '@/constants/tokens';
import { pickImage, type ImageShape } from '@/device/pickImage';
import { usePicture } from '@/features/staff/usePicture';
import { useAction } from '@/lib/useAction';

interface Props {
  label: string;
  shape: ImageShape;
  value: string | null;
  error?: string;
  onChange: (url: string | null) => void;
}

export function PictureField({ label, shape, value, error, onChange }: Props) {
  const picture = usePicture(value);
  const [failure, setFailure] = useState<string>();
  const choose = useAction(
    async () => {
      setFailure(undefined);
      const data = await pickImage(shape);
      if (data) onChange(await uploadImage(data, shape.type));
    },
    (message, thrown) =>
      setFailure(
        thrown instanceof ApiFailure
          ? message
          : "That file isn't a picture we can open. Choose another.",
      ),
  );
  const noun = label.toLowerCase();
  return (
    <FieldFrame
      label={label}
      hint="You can leave this out."
      error={failure ?? error ?? picture.error}
    >
      {picture.data ? (
        <Picture
          path={picture.data}
          contentFit="contain"
          style={styles.picture}
        />
      ) : null}
      <Inline wrap>
        <Button
          small
          variant="secondary"
          icon="image"
          label={`${value ? 'Change the' : 'Choose a'} ${noun}`}
          busy={choose.busy}
          onPress={choose.run}
        />
        {value ? (
          <Button
            small
            variant="quiet"
            label="Remove"
            spokenLabel={`Remove the ${noun}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picture: { height: 140, borderRadius: radii.tile },
});
