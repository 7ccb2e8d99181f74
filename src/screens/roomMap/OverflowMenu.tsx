import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Menu } from 'react-native-paper'
import { IconAction } from '../../components/IconAction'

interface Props {
    readonly label: string
    readonly items: readonly {
        title: string
        icon: string
        onPress: () => void
    }[]
}

export function OverflowMenu({ label, items }: Props): ReactNode {
    const { t } = useTranslation()
    const [isOpen, setIsOpen] = useState(false)
    const button = (
        <IconAction
            icon="dots-vertical"
            label={label}
            onPress={() => {
                setIsOpen(true)
            }}
        />
    )

    function closeMenu(): void {
        setIsOpen(false)
    }

    // A `Menu` that fades out stays above the next screen, so it is mounted only while it is open.
    if (!isOpen) {
        return button
    }
    return (
        <Menu
            visible
            anchor={button}
            anchorPosition="bottom"
            overlayAccessibilityLabel={t('common.close')}
            onDismiss={closeMenu}
        >
            {items.map(({ title, icon, onPress }) => (
                <Menu.Item
                    key={title}
                    title={title}
                    accessibilityLabel={title}
                    titleMaxFontSizeMultiplier={1.3}
                    leadingIcon={icon}
                    onPress={() => {
                        closeMenu()
                        onPress()
                    }}
                />
            ))}
        </Menu>
    )
}
